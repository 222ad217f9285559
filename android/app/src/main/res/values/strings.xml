<resources>
  <string name="app_name" translatable="false">Sowshelf</string>
</resources>
