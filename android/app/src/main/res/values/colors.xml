<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_text">#1A1A1A</color>
    <color name="ic_launcher_background">#00FF00</color>
</resources>
