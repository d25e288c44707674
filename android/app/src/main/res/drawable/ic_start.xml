<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="26dp"
    android:height="26dp"
    android:viewportHeight="24"
    android:viewportWidth="24">
    <path
        android:fillColor="@color/hero_on_accent"
        android:pathData="M8 5.5L19 12L8 18.5Z"
        android:strokeColor="@color/hero_on_accent"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
