<!-- The same values as in src/shared/ui/theme/colors.json. -->
<resources>
  <color name="accent">#2563EB</color>
  <color name="background">#FAFBFC</color>
  <color name="primary">#2563EB</color>
</resources>
