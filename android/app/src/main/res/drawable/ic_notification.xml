<!-- The road with its markings cut out, because Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <group android:translateX="-8" android:translateY="-8">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M20.6,27.4 L27,33.81 L43.4,16.4 A6.5,6.5 0 0 1 52.6,25.6 L31.6,47.6 A6.5,6.5 0 0 1 22.4,47.6 L11.4,36.6 A6.5,6.5 0 0 1 20.6,27.4 Z
        M17.92,32.08 L20.92,35.08 A1.3,1.3 0 0 1 19.08,36.92 L16.08,33.92 A1.3,1.3 0 0 1 17.92,32.08 Z
        M25.72,39.88 L27,41.16 L28.28,39.88 A1.3,1.3 0 0 1 30.12,41.72 L27.92,43.92 A1.3,1.3 0 0 1 26.08,43.92 L23.88,41.72 A1.3,1.3 0 0 1 25.72,39.88 Z
        M32.55,35.31 L35.95,31.71 A1.3,1.3 0 0 1 37.85,33.49 L34.45,37.09 A1.3,1.3 0 0 1 32.55,35.31 Z
        M40.56,26.9 L44.36,22.9 A1.3,1.3 0 0 1 46.24,24.7 L42.44,28.7 A1.3,1.3 0 0 1 40.56,26.9 Z" />
  </group>
</vector>
