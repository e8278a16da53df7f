export default {
  locale: 'ca-ES',
  languageName: 'Català',
  free: 'Gratuït',
  unknownPrice: 'Consulta el preu',
  factLabels: { schedule: 'Quan', address: 'On', price: 'Preu', organiser: 'Organitza' },
  hasEnded: 'Aquesta activitat ja s’ha acabat.',
  openActivity: 'Obre a Cercavila',
  getApp: 'Baixa l’aplicació:',
  originalPage: 'Pàgina original',
  source: 'Font',
  missingActivity: {
    title: 'Aquesta activitat no està disponible',
    message: 'Potser s’ha suspès. Hi ha moltes altres coses per fer a prop teu.',
    openApp: 'Obre Cercavila',
  },
  operator: 'Responsable de Cercavila',
  contact: 'Contacte',
  legalPages: {
    terms: {
      title: 'Condicions d’ús',
      sections: [
        {
          heading: 'El servei',
          blocks: [
            'Cercavila és una agenda gratuïta d’activitats de Catalunya. En fer-la servir o crear-hi un compte, acceptes aquestes condicions. Cal tenir 14 anys o més per tenir un compte.',
            'Les activitats provenen dels seus organitzadors i d’agendes públiques. No les organitzem ni en venem entrades, i els detalls poden canviar: confirma’ls amb l’organitzador abans d’anar-hi.',
          ],
        },
        {
          heading: 'El que publiques',
          blocks: [
            'Conserves els drets dels teus textos i fotos, i ens permets desar-los, adaptar-los i mostrar-los gratuïtament, a l’aplicació i a les pàgines compartides, fins que els eliminis. Confirmes que els pots fer servir i que les persones que hi surten hi estan d’acord.',
          ],
        },
        {
          heading: 'El que no es permet',
          blocks: [
            'No tolerem continguts inacceptables ni conductes abusives. No publiquis:',
            [
              'activitats falses o enganyoses, contingut brossa o publicitat aliena;',
              'res d’il·legal, d’odi, assetjador, violent o sexualment explícit;',
              'obres o dades personals d’altres persones sense el seu permís;',
              'res en nom d’una entitat que no representes.',
            ],
          ],
        },
        {
          heading: 'Denúncies i moderació',
          blocks: [
            'Des de qualsevol activitat de l’aplicació pots denunciar-la o amagar-ne l’organitzador. Llegim les denúncies, i podem retirar una activitat o suspendre un organitzador que incompleixi aquestes condicions. Escriu-nos per denunciar alguna cosa sense compte o per impugnar una decisió.',
          ],
        },
        {
          heading: 'Canvis i legislació',
          blocks: [
            'Pots eliminar el compte quan vulguis. Les condicions vigents són sempre en aquesta pàgina. Es regeixen per la legislació vigent a Catalunya i no limiten els teus drets com a persona consumidora.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Política de privadesa',
      sections: [
        {
          heading: 'En resum',
          blocks: [
            'Pots cercar sense tenir compte. Cercavila no té publicitat ni analítica, i no venem les teves dades. L’entitat indicada a dalt és la responsable del tractament.',
          ],
        },
        {
          heading: 'Quan cerques',
          blocks: [
            'L’aplicació envia els filtres, els organitzadors que has amagat i el centre de la cerca, que és la teva posició si ho permets. Els fem servir per respondre i no els desem. Els servidors registren l’adreça IP, l’hora i l’adreça de cada petició durant 30 dies, pel nostre interès legítim a mantenir el servei segur.',
          ],
        },
        {
          heading: 'Què desem si tens un compte',
          blocks: [
            'Per prestar-te el servei que demanes, fins que eliminis el compte:',
            [
              'l’adreça electrònica, el nom, l’idioma, el mètode d’inici de sessió i les dates d’alta i de l’últim accés (de la contrasenya només se’n desa un resum criptogràfic);',
              'si fas servir Google o Apple, l’identificador i el perfil bàsic que ens envien;',
              'els teus preferits;',
              'els suggeriments i les denúncies que envies, que podem associar a la teva adreça electrònica;',
              'si ets organitzador, el perfil, les activitats, les traduccions i les fotos.',
            ],
          ],
        },
        {
          heading: 'Què és públic',
          blocks: [
            'El teu nom d’organitzador i les activitats que publiques, amb les fotos. Qui tingui l’enllaç d’una foto la pot obrir, encara que no l’hagis publicada. De les fotos n’eliminem la ubicació i les dades de la càmera. La teva adreça electrònica i els teus preferits no es mostren mai a ningú més.',
          ],
        },
        {
          heading: 'Què es queda al telèfon',
          blocks: [
            'La sessió, l’idioma, l’última cerca i els seus resultats, els preferits, els organitzadors amagats i la feina sense desar. En tancar la sessió s’esborra el que pertany al teu compte. L’aplicació només fa servir la càmera, les fotos i el calendari quan li ho demanes.',
          ],
        },
        {
          heading: 'Qui tracta les dades',
          blocks: [
            'Google ens proporciona l’allotjament, la base de dades i l’inici de sessió (Firebase). La base de dades i els servidors són a la Unió Europea. Les dades d’inici de sessió es tracten als Estats Units, d’acord amb les condicions de tractament de Google i les clàusules contractuals tipus. El mapa el dibuixa el component de mapes del telèfon, de Google o d’Apple, que poden rebre dades tècniques segons les seves polítiques.',
          ],
        },
        {
          heading: 'Els teus drets',
          blocks: [
            'Pots modificar les teves dades i eliminar el compte des de l’aplicació. Escriu-nos per accedir a les dades, rectificar-les, exportar-les o suprimir-les, o per limitar-ne l’ús o oposar-t’hi. També pots reclamar a l’Agència Espanyola de Protecció de Dades (aepd.es).',
          ],
        },
      ],
    },
    'delete-account': {
      title: 'Elimina el compte',
      sections: [
        {
          heading: 'Des de l’aplicació',
          blocks: [
            'Obre la pestanya Compte, toca «Elimina el compte», escriu DELETE i confirma-ho. Té efecte immediat i no es pot desfer.',
          ],
        },
        {
          heading: 'Sense l’aplicació',
          blocks: [
            'Escriu al contacte de dalt des de l’adreça electrònica del compte. L’eliminarem en un màxim de 30 dies.',
          ],
        },
        {
          heading: 'Què s’elimina',
          blocks: [
            [
              'l’accés, l’adreça electrònica i el nom;',
              'els preferits, els suggeriments i les denúncies;',
              'el perfil d’organitzador, les activitats, les traduccions i les fotos.',
            ],
          ],
        },
        {
          heading: 'Què es conserva',
          blocks: [
            'Les còpies de seguretat i els registres del servidor caduquen en un màxim de 30 dies. Si t’hem retirat alguna activitat, en conservem l’identificador, però no el contingut.',
          ],
        },
      ],
    },
  },
};
