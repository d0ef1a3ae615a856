<resources>
  <string name="app_name">Kilopost</string>
</resources>