import { useEffect, useState } from 'react';

type Glossary = typeof import('@dalmasil/saju/glossary').GLOSSARY;

let loaded: Glossary | undefined;

/** The glossary is long and seldom the first thing wanted, so it loads on first use. */
export function useGlossary(): { glossary: Glossary | undefined; failed: boolean; retry: () => void } {
  const [glossary, setGlossary] = useState(loaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (glossary || failed) return;
    import('@dalmasil/saju/glossary').then(
      ({ GLOSSARY }) => {
        loaded = GLOSSARY;
        setGlossary(GLOSSARY);
      },
      () => setFailed(true),
    );
  }, [glossary, failed]);

  return { glossary, failed, retry: () => setFailed(false) };
}
