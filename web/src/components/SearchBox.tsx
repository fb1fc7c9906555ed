import { LIMITS } from '@swardline/core';
import { IoCloseOutline, IoSearchOutline } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './SearchBox.module.css';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  return (
    <div className={styles.box}>
      <IoSearchOutline aria-hidden size={18} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.nameLength}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
      {value && (
        <IconButton label="Clear search" icon={IoCloseOutline} onClick={() => onChange('')} />
      )}
    </div>
  );
}
