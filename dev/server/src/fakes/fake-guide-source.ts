import type { GuideSource, WikiPage } from '@business-travel/server/src/ports/guide-source';

/** Model-written, in the markup of Wikivoyage. */
const TAMPERE_PAGE: WikiPage = {
  title: 'Tampere',
  wikitext: `{{geo|61.498|23.761}}
==Get around==
===By tram===
Trams follow Hämeenkatu, the main street, which runs {{km|1}} west from the station.
==See==
* {{see|name=Vapriikki|lat=61.5030|long=23.7600|content=Several museums in a former '''engineering works''' beside the rapids.}}
* {{see|name=Tampere Cathedral|lat=61.5025|long=23.7698|content=A granite church with frescoes by Hugo Simberg.}}
* {{see|name=Finlayson|lat=61.5013|long=23.7580|content=The red-brick cotton mill around which the city grew.}}
* {{see|name=Näsinneula|lat=61.5050|long=23.7433|content=An observation tower above [[Näsijärvi|the northern lake]].}}
* {{see|name=Pyynikki Ridge|lat=61.4963|long=23.7320|content=Pine woods between two lakes.}}
* {{see|name=Public saunas|content=The city has dozens, many of them on a lake shore.}}
==Eat==
* {{eat|name=Tampere Market Hall|address=Hämeenkatu 19|lat=61.4970|long=23.7585|content=Lunch counters, bakers and fishmongers.}}
* {{eat|name=Tammela Square|lat=61.5020|long=23.7785|content=Stalls that serve black sausage with lingonberry jam.}}
==Sleep==
* {{sleep|name=Tulli|lat=61.4975|long=23.7775|content=Hotels behind the station, close to the congress hall.}}`,
};

export class FakeGuideSource implements GuideSource {
  isFailing = false;

  async resolveTitle(title: string): Promise<string | null> {
    return (await this.fetchPage(title))?.title ?? null;
  }

  listNearbyTitles(): Promise<string[]> {
    return Promise.resolve([]);
  }

  findTranslatedTitle(): Promise<string | null> {
    return Promise.resolve(null);
  }

  fetchPage(title: string): Promise<WikiPage | null> {
    if (this.isFailing) return Promise.reject(new Error('isFailing is true'));
    return Promise.resolve(title === TAMPERE_PAGE.title ? TAMPERE_PAGE : null);
  }
}
