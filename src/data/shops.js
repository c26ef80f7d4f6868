/**
 * The encoded query is appended to `searchUrl`. General marketplaces have a
 * `categoryKeyword`, without which a name such as "Green Tea" finds groceries.
 */
export const SHOPS = {
  sephoraUs: {
    label: 'Sephora',
    searchUrl: 'https://www.sephora.com/search?keyword=',
  },
  fragranceNet: {
    label: 'FragranceNet',
    searchUrl: 'https://www.fragrancenet.com/search?q=',
  },
  amazonUs: {
    label: 'Amazon.com',
    searchUrl: 'https://www.amazon.com/s?k=',
    categoryKeyword: 'fragrance',
  },
  sephoraFr: {
    label: 'Sephora.fr',
    searchUrl: 'https://www.sephora.fr/recherche/?q=',
  },
  notinoFr: {
    label: 'Notino.fr',
    searchUrl: 'https://www.notino.fr/search.asp?exps=',
  },
  amazonFr: {
    label: 'Amazon.fr',
    searchUrl: 'https://www.amazon.fr/s?k=',
    categoryKeyword: 'parfum',
  },
  douglas: {label: 'Douglas', searchUrl: 'https://www.douglas.de/de/search?q='},
  flaconi: {label: 'Flaconi', searchUrl: 'https://www.flaconi.de/search/?q='},
  notinoDe: {
    label: 'Notino.de',
    searchUrl: 'https://www.notino.de/search.asp?exps=',
  },
  amazonDe: {
    label: 'Amazon.de',
    searchUrl: 'https://www.amazon.de/s?k=',
    categoryKeyword: 'Parfum',
  },
  palacioDeHierro: {
    label: 'El Palacio de Hierro',
    searchUrl: 'https://www.elpalaciodehierro.com/buscar?q=',
  },
  mercadoLibre: {
    label: 'Mercado Libre',
    searchUrl: 'https://listado.mercadolibre.com.mx/',
    categoryKeyword: 'perfume',
  },
  amazonMx: {
    label: 'Amazon.com.mx',
    searchUrl: 'https://www.amazon.com.mx/s?k=',
    categoryKeyword: 'perfume',
  },
  boticario: {
    label: 'O Boticário',
    searchUrl: 'https://www.boticario.com.br/busca?q=',
  },
  natura: {
    label: 'Natura',
    searchUrl: 'https://www.natura.com.br/s/produtos?busca=',
  },
  belezaNaWeb: {
    label: 'Beleza na Web',
    searchUrl: 'https://www.belezanaweb.com.br/busca?q=',
  },
  epoca: {
    label: 'Época Cosméticos',
    searchUrl: 'https://www.epocacosmeticos.com.br/pesquisa?q=',
  },
  mercadoLivre: {
    label: 'Mercado Livre',
    searchUrl: 'https://lista.mercadolivre.com.br/',
    categoryKeyword: 'perfume',
  },
  amazonBr: {
    label: 'Amazon.com.br',
    searchUrl: 'https://www.amazon.com.br/s?k=',
    categoryKeyword: 'perfume',
  },
};

/** The market of each catalog region. `defaultShopId` is its shop with the widest imported range. */
export const MARKETS = {
  Western: {regionCode: 'US', currency: 'USD', defaultShopId: 'amazonUs'},
  French: {regionCode: 'FR', currency: 'EUR', defaultShopId: 'amazonFr'},
  German: {regionCode: 'DE', currency: 'EUR', defaultShopId: 'amazonDe'},
  Mexican: {regionCode: 'MX', currency: 'MXN', defaultShopId: 'mercadoLibre'},
  Brazilian: {regionCode: 'BR', currency: 'BRL', defaultShopId: 'mercadoLivre'},
};
