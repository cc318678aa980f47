import {useEffect, useState} from 'react';
import {copyText} from '../utils/device/clipboard';
import {haptic} from '../utils/device/haptics';
import {IconButton} from './Button';

const CONFIRM_FOR_MS = 2000;

/** `label` says what it does, as in "Copy address". */
export function CopyButton({value, label, kind = 'tinted'}) {
  const [isCopied, setCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setCopied(false), CONFIRM_FOR_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copy() {
    copyText(value);
    haptic('tap');
    setCopied(true);
  }

  return (
    <IconButton
      kind={kind}
      color="link"
      icon={isCopied ? 'check' : 'content-copy'}
      label={isCopied ? 'Copied' : label}
      onPress={copy}
    />
  );
}
