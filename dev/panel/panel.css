.panel {
  display: grid;
  flex: 0 1 780px;
  grid-template-columns: repeat(auto-fit, minmax(370px, 1fr));
  align-content: start;
  gap: 0 12px;
  box-sizing: border-box;
  height: 100%;
  padding: 24px 4px;
  overflow-y: auto;
  color: #000;
  font:
    13px/1.4 Inter-Regular,
    NotoSansArabic-Regular,
    sans-serif;
}

/* With no specificity, so that a section's own styles win. */
:where(.panel) {
  & > header {
    grid-column: 1 / -1;
    margin-bottom: 12px;
  }

  & > header strong,
  .clock {
    font:
      20px Inter-ExtraBold,
      sans-serif;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border-radius: 14px;
    background: #fff;
  }

  h2,
  h3 {
    margin: 0;
    font:
      13px Inter-SemiBold,
      sans-serif;
  }

  h2 {
    color: #087a68;
  }

  p,
  ul {
    margin: 0;
    padding: 0;
  }

  ul {
    max-height: 240px;
    overflow-y: auto;
    list-style: none;
  }

  ul:empty {
    display: none;
  }

  li {
    padding: 6px 0;
    border-top: 1px solid #e5e5ea;
    overflow-wrap: anywhere;
  }

  small,
  .hint {
    color: #55555a;
    font-size: 12px;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 24px;
  }

  button,
  input,
  select {
    min-width: 0;
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: #eeeef0;
    color: inherit;
    font: inherit;
    accent-color: #087a68;
  }

  select {
    max-width: 60%;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    margin: 0;
  }

  button:where(:enabled) {
    cursor: pointer;
  }

  button:where(:enabled:hover) {
    background: #dfdfe4;
  }

  button:disabled {
    opacity: 0.5;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .buttons > * {
    flex: auto;
  }
}
