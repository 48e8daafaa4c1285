@font-face {
  font-family: Bitter-Black;
  src: url('../../assets/fonts/Bitter-Black.ttf');
}
@font-face {
  font-family: Onest-Regular;
  src: url('../../assets/fonts/Onest-Regular.ttf');
}
@font-face {
  font-family: Onest-Bold;
  src: url('../../assets/fonts/Onest-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither a permanent scroll bar nor a focus ring on inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

#splash-screen {
  position: fixed;
  inset: 0;
  color-scheme: light dark;
  background: Canvas;
}

/* The system bars have no size unless the browser emulates safe-area insets. */
#status-bar,
#home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

#status-bar {
  top: 0;
  left: 32px;
  display: flex;
  align-items: center;
  height: env(safe-area-inset-top);
  overflow: hidden;
  color: white;
  font: 15px Onest-Bold;
}

#status-bar::before {
  content: '9:41';
}

#home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: white;
}
