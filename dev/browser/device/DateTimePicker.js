const HIDDEN_STYLE = {
  position: 'absolute',
  top: 0,
  height: 44,
  opacity: 0,
  pointerEvents: 'none',
};

const openPicker = input => {
  input?.focus();
  input?.showPicker();
};

/** The browser's own date or time popup, anchored to an invisible input. */
export const DateTimePicker = ({ mode, value, onChange, onClose }) => (
  <input
    ref={openPicker}
    type={mode}
    value={value}
    onChange={event => onChange(event.target.value)}
    onBlur={onClose}
    style={HIDDEN_STYLE}
  />
);
