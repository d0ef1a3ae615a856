<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/jet_brains_mono_medium" app:fontStyle="normal" app:fontWeight="500"/>
</font-family>