import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { SourceSheet } from './SourceSheet';

export function AttachChip({ onPick }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon={Paperclip} label="Attach" onPress={() => setIsOpen(true)} />
      <SourceSheet
        isOpen={isOpen}
        title="Attach"
        kind="invoice"
        onPick={onPick}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
