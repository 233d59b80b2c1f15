<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/page" />
    <foreground>
        <inset android:drawable="@drawable/ic_mark" android:inset="26%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_mark" android:inset="26%" />
    </monochrome>
</adaptive-icon>
