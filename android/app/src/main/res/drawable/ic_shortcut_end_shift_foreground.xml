<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="72"
    android:viewportWidth="72">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillColor="@color/hero_accent"
            android:pathData="M6.5 6.5H17.5V17.5H6.5Z"
            android:strokeColor="@color/hero_accent"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
