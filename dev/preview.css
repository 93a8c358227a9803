body {
  margin: 0;
  overflow: hidden;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}

.phone {
  position: relative;
  width: 100%;
  height: 100%;
  /* Unlike `hidden`, focusing something off its edge cannot scroll it. */
  overflow: clip;
  isolation: isolate;
}

.preview.wide {
  padding: 0 32px;
  background: #dcdce2;
}

.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #1c1c1e,
    0 20px 50px rgb(0 0 0 / 30%);
}

/* The status bar and the home bar, in the opposite of what lies under them. */
.system-bars {
  position: absolute;
  inset: 0;
  padding: 15px 36px;
  color: #fff;
  font:
    15px Inter-SemiBold,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bars::after {
  content: '';
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.wide .notification-banner {
  top: 47px;
}
