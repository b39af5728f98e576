import { describe, expect, it } from 'vitest';
import parseGuide from './parse-guide';

function parsePlaces(wikitext, language = 'en') {
  return parseGuide({ language, cityPage: { title: 'Testville', wikitext }, districtPages: [] }).places;
}

describe('parseGuide', () => {
  it.each([
    ['en', '{{see|name=Fort|lat=1.5|long=-2|content=Old.}}'],
    ['en', '==See==\n{{listing|name=Fort|lat=1.5|long=-2|content=Old.}}'],
    [
      'de',
      '==Sehenswürdigkeiten==\n===Burgen===\n{{vCard|type=castle|name=Fort|lat=1.5|long=-2|description=Old.}}',
    ],
    ['fr', '{{Voir|nom=Fort|latitude=1.5|longitude=-2|description=Old.}}'],
    ['es', '{{ver|nombre=Fort|lat=1.5|long=-2|descripción=Old.}}'],
    ['it', '{{see|nome=Fort|lat=1.5|long=-2|descrizione=Old.}}'],
  ])('reads the %s listing %j', (language, wikitext) => {
    expect(parsePlaces(wikitext, language)).toMatchObject([
      { name: 'Fort', section: 'see', lat: 1.5, lng: -2, text: 'Old.' },
    ]);
  });

  it.each([
    ['en', '{{sleep|name=Inn}}'],
    ['de', '==Unterkunft==\n{{vCard|type=hostel|name=Inn}}'],
    ['fr', '{{Se loger|nom=Inn}}'],
    ['es', '{{dormir|nombre=Inn}}'],
    ['it', '{{sleep|nome=Inn}}'],
  ])('reads the %s accommodation %j', (language, wikitext) => {
    expect(parsePlaces(wikitext, language)).toMatchObject([{ name: 'Inn', section: 'sleep' }]);
  });

  it('converts markup to plain text', () => {
    const [place] = parsePlaces(
      "{{see|name=Fort|content=A '''fort''' {{km|3}} from [[Old Town|town]], with [https://example.com tours].}}",
    );

    expect(place.text).toBe('A fort 3 km from town, with tours.');
  });

  it('describes a marker with its paragraph', () => {
    const [place] = parsePlaces(
      '==See==\nThe {{marker|type=see|name=[[Fort (Testville)|Fort]]|lat=1|long=2}} is old.',
    );

    expect(place.text).toBe('The Fort is old.');
  });

  it.each(['lat=|long=', 'lat=95|long=2', 'lat=1'])(
    'keeps a place without coordinates for %s',
    (parameters) => {
      expect(parsePlaces(`{{eat|name=Inn|${parameters}}}`)).toMatchObject([
        { name: 'Inn', lat: null, lng: null },
      ]);
    },
  );

  it('turns transport prose into an entry', () => {
    expect(parsePlaces('==Get around==\n===By bus===\nBoard at the front.')).toMatchObject([
      { name: 'By bus', section: 'get_around', text: 'Board at the front.' },
    ]);
  });

  it('puts a well-known sight first', () => {
    expect(parsePlaces('{{see|name=Well}}\n{{see|name=Fort|wikidata=Q1}}')[0].name).toBe('Fort');
  });
});
