.date-time-input {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 44px;
  color-scheme: light dark;
}

.date-time-input span {
  padding: 7px 11px;
  border-radius: 8px;
  background: light-dark(#ececf2, #2b2d37);
  color: light-dark(#16171d, #f2f2f6);
  font-size: 17px;
  line-height: 20px;
  white-space: nowrap;
}

.date-time-input:focus-within span {
  color: light-dark(#4a45d1, #a5a2ff);
}

.date-time-input input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
