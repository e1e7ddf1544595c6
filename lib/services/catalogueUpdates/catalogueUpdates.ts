export interface CatalogueUpdates {
  /** Calls `onChange` whenever the catalogue may have changed, until the result is called. */
  subscribe: (onChange: () => void) => () => void;
}
