<resources>
  <color name="splashscreen_background">#0B6E5F</color>
  <color name="iconBackground">#0B6E5F</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#0B6E5F</color>
</resources>