import { nameWords } from '../../src/services/places/names';

const LANGUAGES = ['en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const displayNames = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));

/** What people write for a country or region that is neither its code, its initials nor the start of its name. */
const SHORT_FORMS: Record<string, string> = {
  'United States': 'USA of America',
  'United Kingdom': 'Great Britain',
  Netherlands: 'Holland',
  Türkiye: 'Turkey',
  Czechia: 'Czech Republic',
  Queensland: 'QLD',
  Alberta: 'AB',
  Manitoba: 'MB',
  'Newfoundland and Labrador': 'NL',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  'Balearic Islands': 'Balearics Mallorca Majorca Menorca Minorca Ibiza',
  'Canary Islands': 'Canaries Canarias Tenerife Gran Canaria Lanzarote Fuerteventura',
};

const countries = new Map<string, string[]>();

/** A country's name in English, and then in other languages. */
export function countryNames(code: string): string[] {
  const names = countries.get(code) ?? displayNames.map((language) => language.of(code) ?? code);
  countries.set(code, names);
  return names;
}

export interface Area {
  countryCode: string;
  region: string;
  regionCode: string;
  district: string;
}

/** Every word that may follow a place's name to say that it lies in this area, each between spaces. */
export function areaWords({ countryCode, region, regionCode, district }: Area): string {
  const [country = '', ...translations] = countryNames(countryCode);
  const shortened = [country, region].flatMap((name) => [
    SHORT_FORMS[name] ?? '',
    nameWords(name)
      .map((word) => word[0])
      .join(''),
  ]);
  const all = ['the', country, countryCode, region, regionCode, district, ...shortened, ...translations];
  return ` ${[...new Set(nameWords(all.join(' ')))].join(' ')} `;
}
