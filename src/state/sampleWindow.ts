import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The follow-unfollow window, in days, that was chosen in the sample. It is never stored. */
export const sampleWindowSlice = createSlice({
  name: 'sampleWindow',
  initialState: null as number | null,
  reducers: { sampleWindowChanged: (_, { payload }: PayloadAction<number | null>) => payload },
});

export const { sampleWindowChanged } = sampleWindowSlice.actions;
