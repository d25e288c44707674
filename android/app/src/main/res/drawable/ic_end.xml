<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportHeight="24"
    android:viewportWidth="24">
    <path
        android:fillColor="@color/hero_text"
        android:pathData="M6.5 6.5H17.5V17.5H6.5Z"
        android:strokeColor="@color/hero_text"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
