<resources>
  <string name="app_name">Outlet Link</string>
</resources>