import { useId, useState, type KeyboardEvent, type Ref } from 'react';
import styles from './ComboboxField.module.css';
import { Field } from './Field';

const MAX_OPTION_COUNT = 6;

interface ComboboxFieldProps<Item> {
  label: string;
  placeholder: string;
  error?: string;
  ref?: Ref<HTMLInputElement>;
  text: string;
  /** The items that match `text`, best first. */
  matches: readonly Item[];
  describeItem: (item: Item) => { name: string; detail: string };
  onTextChange: (text: string) => void;
  onSelect: (item: Item) => void;
}

export function ComboboxField<Item extends { id: string }>({
  label,
  error,
  text,
  matches,
  describeItem,
  onTextChange,
  onSelect,
  ...inputProps
}: ComboboxFieldProps<Item>) {
  const listId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const options = isOpen ? matches.slice(0, MAX_OPTION_COUNT) : [];
  const activeOption = options[activeIndex];

  function changeText(nextText: string) {
    onTextChange(nextText);
    setIsOpen(true);
    setActiveIndex(0);
  }

  function selectOption(option: Item) {
    onSelect(option);
    setIsOpen(false);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (!activeOption) return;
    if (event.key === 'ArrowDown') setActiveIndex(Math.min(activeIndex + 1, options.length - 1));
    else if (event.key === 'ArrowUp') setActiveIndex(Math.max(activeIndex - 1, 0));
    else if (event.key === 'Enter') selectOption(activeOption);
    else if (event.key === 'Escape') setIsOpen(false);
    else return;
    event.preventDefault();
  }

  return (
    <Field
      label={label}
      error={error}
      renderControl={(controlProps) => (
        <div>
          <input
            {...controlProps}
            {...inputProps}
            role="combobox"
            autoComplete="off"
            aria-autocomplete="list"
            aria-controls={listId}
            aria-expanded={options.length > 0}
            aria-activedescendant={activeOption && listId + activeOption.id}
            value={text}
            onChange={(event) => changeText(event.target.value)}
            onKeyDown={handleKeyDown}
            onClick={() => setIsOpen(true)}
            onBlur={() => setIsOpen(false)}
          />
          {/* A mouse press would blur the input and close the list before the click arrives. */}
          <ul
            id={listId}
            role="listbox"
            aria-label="Suggestions"
            className={styles.list}
            onMouseDown={(event) => event.preventDefault()}
          >
            {options.map((option) => (
              <li
                key={option.id}
                id={listId + option.id}
                role="option"
                aria-selected={option === activeOption}
                onClick={() => selectOption(option)}
              >
                {describeItem(option).name}
                <small>{describeItem(option).detail}</small>
              </li>
            ))}
          </ul>
        </div>
      )}
    />
  );
}
