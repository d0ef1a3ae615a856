<!-- The system draws this at 288dp, which leaves 96dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/logo"
  android:inset="33.33%" />
