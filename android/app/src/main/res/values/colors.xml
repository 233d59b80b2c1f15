<!-- From src/theme/colours.ts. -->
<resources>
    <color name="page">#000000</color>
    <color name="card">#1F1F23</color>
    <color name="accent">#22C55E</color>
</resources>
