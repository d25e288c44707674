<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportHeight="24"
    android:viewportWidth="24">
    <path
        android:pathData="M12 3.4L12 1.6M16.3 4.55L17.2 2.99M19.45 7.7L21.01 6.8M20.6 12L22.4 12M19.45 16.3L21.01 17.2M16.3 19.45L17.2 21.01M12 20.6L12 22.4M7.7 19.45L6.8 21.01M4.55 16.3L2.99 17.2M3.4 12L1.6 12M4.55 7.7L2.99 6.8M7.7 4.55L6.8 2.99"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
    <path
        android:pathData="M12 6.8V17.2M14.2 8.7H11.1a1.65 1.65 0 0 0 0 3.3h1.8a1.65 1.65 0 0 1 0 3.3H9.7"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
