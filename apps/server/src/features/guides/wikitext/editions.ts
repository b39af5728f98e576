import type { GuideLanguage, GuideSection } from '@business-travel/domain/guides';

export interface Edition {
  /** The lower-case template names, listing types and top-level headings of each section. */
  sectionTerms: Record<GuideSection, string[]>;
  /** The parameter names of a listing template. */
  parameters: Record<'name' | 'lat' | 'lng' | 'address' | 'text', string>;
}

export const EDITIONS: Record<GuideLanguage, Edition> = {
  en: {
    sectionTerms: {
      see: ['see', 'see and do'],
      eat: ['eat', 'eat and drink'],
      sleep: ['sleep'],
      get_around: ['go', 'get around'],
    },
    parameters: { name: 'name', lat: 'lat', lng: 'long', address: 'address', text: 'content' },
  },
  de: {
    sectionTerms: {
      see: ['sehenswürdigkeiten', 'museum'],
      eat: ['küche', 'restaurant'],
      sleep: ['unterkunft', 'hotel'],
      get_around: ['mobilität'],
    },
    parameters: { name: 'name', lat: 'lat', lng: 'long', address: 'address', text: 'description' },
  },
  fr: {
    sectionTerms: { see: ['voir'], eat: ['manger'], sleep: ['se loger'], get_around: ['circuler'] },
    parameters: { name: 'nom', lat: 'latitude', lng: 'longitude', address: 'adresse', text: 'description' },
  },
  es: {
    sectionTerms: {
      see: ['ver'],
      eat: ['comer'],
      sleep: ['dormir'],
      get_around: ['desplazarse', 'circular'],
    },
    parameters: { name: 'nombre', lat: 'lat', lng: 'long', address: 'dirección', text: 'descripción' },
  },
  it: {
    sectionTerms: {
      see: ['see', 'cosa vedere'],
      eat: ['eat', 'dove mangiare'],
      sleep: ['sleep', 'dove alloggiare'],
      get_around: ['go', 'come spostarsi'],
    },
    parameters: { name: 'nome', lat: 'lat', lng: 'long', address: 'indirizzo', text: 'descrizione' },
  },
};
