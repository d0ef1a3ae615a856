<!-- assets/logo.svg, at the size that LaunchView draws it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:fillColor="#2563EB"
    android:pathData="M15,0 H49 A15,15 0 0 1 64,15 V49 A15,15 0 0 1 49,64 H15 A15,15 0 0 1 0,49 V15 A15,15 0 0 1 15,0 Z" />
  <path
    android:pathData="M16,32 l11,11 l21,-22"
    android:strokeColor="#FFFFFF"
    android:strokeWidth="13"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
  <path
    android:pathData="M16,32 l11,11 l21,-22"
    android:strokeColor="#0F172A"
    android:strokeWidth="9.6"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
  <path
    android:pathData="M17,33 l3,3 M24.8,40.8 l2.2,2.2 l2.1,-2.2 M33.5,36.2 l3.4,-3.6 M41.5,27.8 l3.8,-4"
    android:strokeColor="#FBBF24"
    android:strokeWidth="1.7"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
</vector>
