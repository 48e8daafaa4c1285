import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Loads `source` with `loadBlob`, because img and video elements cannot send
 * headers. Returns `{ objectUrl, hasFailed }` for the current source.
 */
export function useObjectUrl(source, loadBlob, onError) {
  const [result, setResult] = useState({});
  const reportError = useEffectEvent(error => onError?.(error));
  const { uri } = source;
  // Callers pass a new headers object on each render.
  const headersJson = JSON.stringify(source.headers ?? {});

  useEffect(() => {
    let isCurrent = true;
    let objectUrl;
    loadBlob({ uri, headers: JSON.parse(headersJson) }).then(
      blob => {
        if (isCurrent) {
          objectUrl = URL.createObjectURL(blob);
          setResult({ uri, objectUrl });
        }
      },
      error => {
        if (isCurrent) {
          setResult({ uri, hasFailed: true });
          reportError(error);
        }
      },
    );
    return () => {
      isCurrent = false;
      URL.revokeObjectURL(objectUrl);
    };
  }, [uri, headersJson, loadBlob]);

  return result.uri === uri ? result : {};
}
