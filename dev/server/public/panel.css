* {
  box-sizing: border-box;
}
body {
  margin: 0;
  font:
    14px/1.45 system-ui,
    sans-serif;
  color: #111827;
  background: #e9efea;
}
button,
.button {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border: 1px solid #c9ced6;
  border-radius: 10px;
  font: inherit;
  font-weight: 600;
  color: inherit;
  text-decoration: none;
  background: white;
  cursor: pointer;
}
button[aria-pressed='true'] {
  border-color: #1b7d2c;
  color: white;
  background: #1b7d2c;
}
small {
  display: block;
  color: #5f6673;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}
.workbench iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #111827;
  border-radius: 36px;
  background: white;
}
#controls {
  width: 400px;
  max-height: calc(100dvh - 24px);
  overflow-y: auto;
}
#controls section {
  margin-bottom: 10px;
  padding: 12px 16px 8px;
  border-radius: 14px;
  background: white;
}
#controls h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
#controls p {
  margin: 2px 0 6px;
  color: #374151;
}
.entry {
  padding: 6px 10px;
  border-radius: 10px;
  overflow-wrap: anywhere;
  background: #f3f4f6;
}
#toggle {
  display: none;
}

@media (width < 880px) {
  .workbench iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #toggle {
    display: block;
    position: fixed;
    z-index: 2;
    top: 40%;
    right: 0;
    margin: 0;
    padding: 10px 0;
    border-radius: 6px 0 0 6px;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
  #controls {
    display: none;
    position: fixed;
    inset: 0;
    width: auto;
    max-height: none;
    padding: 12px 20px;
    background: #e9efea;
  }
  #controls.open {
    display: block;
  }
}

.wallet {
  min-height: 100dvh;
  padding: 40px 20px;
  text-align: center;
  background: linear-gradient(#4c2a85 220px, #f4f1fa 0);
}
.wallet h1 {
  margin: 0 0 24px;
  color: white;
}
.wallet form {
  display: grid;
  gap: 10px;
  max-width: 360px;
  margin: auto;
  padding: 20px;
  border-radius: 18px;
  background: white;
}
.wallet strong {
  margin-bottom: 16px;
  font-size: 30px;
}
.wallet button {
  margin: 0;
  padding: 14px;
}
.wallet button[value='pay']:enabled {
  color: white;
  background: #4c2a85;
}
