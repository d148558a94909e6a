<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="54" android:centerY="58" android:gradientRadius="36">
                <item android:offset="0" android:color="#8A4700" />
                <item android:offset="0.55" android:color="#4A2A06" />
                <item android:offset="1" android:color="#17110B" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
