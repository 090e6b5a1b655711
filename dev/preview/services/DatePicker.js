import { Modal } from 'react-native';
import './DatePicker.css';

/** @param {import('../../../src/services/types').DatePickerProps} props */
export function DatePicker({ mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(new FormData(event.target).get('value'));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="system-picker">
        <form onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              data-testid="system-picker"
              name="value"
              type={mode}
              defaultValue={value}
              min={minimumDate}
              max={maximumDate}
              required
            />
          </label>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
