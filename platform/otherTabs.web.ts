export function watchOtherTabs(onChange: (key: string | null) => void): () => void {
  const watch = new AbortController();
  const { signal } = watch;
  window.addEventListener('storage', ({ key }) => onChange(key), { signal });
  // A page hears nothing while the browser keeps it for the back button.
  window.addEventListener('pageshow', ({ persisted }) => persisted && onChange(null), { signal });
  return () => watch.abort();
}
