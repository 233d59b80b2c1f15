<resources>
    <!-- Always dark. The launch screen takes its colour from the window. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:datePickerDialogTheme">@style/DatePickerTheme</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="DatePickerTheme" parent="Theme.AppCompat.Dialog">
        <item name="android:colorBackground">@color/card</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
