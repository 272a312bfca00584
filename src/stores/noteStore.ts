import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useNoteStore = create<object>(() => ({}));

export const notePersistence = persistValue(useNoteStore, { name: 'note', schema: z.object({}) });
