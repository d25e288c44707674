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
            android:pathData="M12 2.5V21.5M16.2 6H10.2a3 3 0 0 0 0 6h3.6a3 3 0 0 1 0 6H7.5"
            android:strokeColor="@color/hero_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.4" />
    </group>
</vector>
