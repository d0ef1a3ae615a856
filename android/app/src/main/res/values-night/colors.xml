<resources>
  <color name="accent">#93C5FD</color>
  <color name="background">#0F172A</color>
</resources>
