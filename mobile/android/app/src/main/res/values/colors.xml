<resources>
  <color name="brand">#0B5FCC</color>
  <color name="accent">#0B5FCC</color>
  <color name="page">#F2F2F6</color>
</resources>
