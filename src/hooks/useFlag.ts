import { useEffect, useState } from 'react';

import { readFlag, subscribeToFlags, type Flag } from '../platform/flags';

/** Undefined until the flag has been read. One that cannot be read counts as not set. */
export function useFlag(flag: Flag): boolean | undefined {
  const [isSet, setIsSet] = useState<boolean>();

  useEffect(() => {
    function read(): void {
      readFlag(flag).then(setIsSet, () => setIsSet(false));
    }

    read();
    return subscribeToFlags(read);
  }, [flag]);

  return isSet;
}
