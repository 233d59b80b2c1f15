<!-- The mark of assets/icon.svg. Notifications and themed icons use only its shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M52.8 10.1A40 40 0 1 1 32.5 86.0"
        android:strokeColor="#22C55E"
        android:strokeWidth="16" />
    <path
        android:pathData="M27.6 83.2A40 40 0 0 1 14.0 32.5"
        android:strokeColor="#86EFAC"
        android:strokeWidth="16" />
    <path
        android:pathData="M16.8 27.6A40 40 0 0 1 47.2 10.1"
        android:strokeColor="#15803D"
        android:strokeWidth="16" />
    <path
        android:fillColor="#22C55E"
        android:pathData="M45.2 52.3A10.5 10.5 0 1 1 54.8 52.3L58 67.5H42Z" />
</vector>
