<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="1440"
    android:viewportWidth="1440">
    <group
        android:translateX="208"
        android:translateY="208">
        <path
            android:pathData="M512 280L512 182M557.5 254L569.3 187M601.6 265.8L624.9 201.9M643 285.1L677 226.2M680.4 311.3L724.1 259.2M712.7 343.6L764.8 299.9M738.9 381L797.8 347M758.2 422.4L822.1 399.1M770 466.5L837 454.7M744 512L842 512M770 557.5L837 569.3M758.2 601.6L822.1 624.9M738.9 643L797.8 677M712.7 680.4L764.8 724.1M680.4 712.7L724.1 764.8M643 738.9L677 797.8M601.6 758.2L624.9 822.1M557.5 770L569.3 837M512 744L512 842M466.5 770L454.7 837M422.4 758.2L399.1 822.1M381 738.9L347 797.8M343.6 712.7L299.9 764.8M311.3 680.4L259.2 724.1M285.1 643L226.2 677M265.8 601.6L201.9 624.9M254 557.5L187 569.3"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="24" />
        <path
            android:pathData="M280 512L182 512M254 466.5L187 454.7M265.8 422.4L201.9 399.1M285.1 381L226.2 347M311.3 343.6L259.2 299.9M343.6 311.3L299.9 259.2M381 285.1L347 226.2M422.4 265.8L399.1 201.9M466.5 254L454.7 187"
            android:strokeAlpha="0.25"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="24" />
        <path
            android:pathData="M512 372V652M574 424H486a44 44 0 0 0 0 88h52a44 44 0 0 1 0 88H446"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="36" />
    </group>
</vector>
