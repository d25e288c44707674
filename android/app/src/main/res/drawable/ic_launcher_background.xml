<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="108"
    android:viewportWidth="108">
    <path android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="90"
                android:centerY="18"
                android:endColor="#072F2B"
                android:gradientRadius="83"
                android:startColor="#0F5A4F"
                android:type="radial" />
        </aapt:attr>
    </path>
</vector>
