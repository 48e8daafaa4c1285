<resources>
    <color name="app_background">#121212</color>
    <color name="app_text">#F2F2F2</color>
</resources>
