:root {
  color-scheme: light dark;
  --primary: light-dark(#00665f, #5fd4cb);
  --surface: light-dark(#ffffff, #142221);
  --border: light-dark(#cdd8d7, #344a48);
  --muted: light-dark(#5b6867, #9db0ae);
}

body {
  margin: 0;
  background: light-dark(#e8eeed, #060c0b);
  color: light-dark(#14201f, #eef5f4);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

/* Each Modal is a div appended to the body, and gets the phone's box too. */
main,
body > div:not(#root) {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  /* Makes the box the containing block of its fixed descendants. */
  contain: strict;

  * {
    scrollbar-width: none;
  }

  input {
    outline: none;
  }
}

.framed main,
body.framed > div:not(#root) {
  inset: 0 calc(50% + 12px) 0 auto;
  width: var(--phone-width);
  height: var(--phone-height);
  margin: auto 0;
  box-shadow: 0 0 0 1px var(--border);
}

.notched main,
.notched > div:not(#root) {
  border-radius: 44px;
}

/* The camera cutout and the home indicator. */
.notched main::before,
.notched main::after {
  content: '';
  position: absolute;
  z-index: 1;
  inset: 10px 140px auto;
  height: 28px;
  border-radius: 14px;
  background: #000000;
}

.notched main::after {
  inset: auto 128px 8px;
  height: 5px;
  background: #8a9695;
}

.panel {
  position: fixed;
  inset: 0 auto 0 calc(50% + 12px);
  box-sizing: border-box;
  width: 420px;
  height: fit-content;
  max-height: calc(100vh - 32px);
  margin: auto 0;
  overflow-y: auto;
}

.panel,
.picker {
  padding: 4px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);

  h2 {
    margin: 16px 0 6px;
    color: var(--primary);
    font: 16px Fraunces-SemiBold;
  }

  p {
    margin: 6px 0;
    color: var(--muted);
  }

  button,
  select {
    padding: 6px 8px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: 12px Inter-Medium;
    cursor: pointer;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(110px, 1fr));
  gap: 8px;
  width: min(560px, 100vw - 80px);
  margin: 12px 0;

  img {
    width: 100%;
    height: 72px;
    border-radius: 4px;
    object-fit: cover;
  }

  small {
    display: block;
    color: var(--muted);
    font-size: 10px;
  }
}

.widget {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  box-sizing: border-box;
  width: 230px;
  min-height: 110px;
  padding: 14px;
  border-radius: 20px;
  background: radial-gradient(at 75% 15%, #006e6a, #04302f);
  color: #ffffff;

  strong {
    font: 19px Fraunces-SemiBold;
  }
}

.widget.circular {
  align-items: center;
  justify-content: center;
  width: 76px;
  min-height: 76px;
  border-radius: 50%;
  background: #5f5470;
}
