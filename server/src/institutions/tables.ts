import type { InstitutionKind } from '@consolidation/core';

export interface InstitutionTables {
  institutions: {
    id: string;
    name: string;
    /** The core's `nameKey` of the name. Unique. */
    name_key: string;
    kind: InstitutionKind;
    connector_code: string | null;
    logo_url: string | null;
    active: number;
  };
}
