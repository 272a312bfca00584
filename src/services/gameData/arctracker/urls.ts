export const API_URL = 'https://arctracker.io/api';

export const IMAGES_URL =
  'https://raw.githubusercontent.com/RaidTheory/arcraiders-data/main/images';
