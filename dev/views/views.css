.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  outline-offset: -2px;
  background: rgb(118 118 128 / 18%);
  font:
    20px Inter-Regular,
    sans-serif;
}

.date-time-picker:invalid {
  box-shadow: inset 0 0 0 3px #c9251b;
}

.gradient,
.focus-scope {
  position: absolute;
  inset: 0;
}

.gradient {
  border-radius: inherit;
}

.focus-scope {
  display: flex;
  flex-direction: column;
  outline: 0;
  pointer-events: none;
}

/* With no specificity, so that a child's own `pointerEvents` wins. */
:where(.focus-scope > *) {
  pointer-events: auto;
}
