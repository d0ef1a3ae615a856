<!-- The road of assets/logo.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="16" android:translateY="16">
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
  </group>
</vector>
