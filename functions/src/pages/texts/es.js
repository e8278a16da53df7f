export default {
  locale: 'es-ES',
  languageName: 'Español',
  free: 'Gratis',
  unknownPrice: 'Consulta el precio',
  factLabels: { schedule: 'Cuándo', address: 'Dónde', price: 'Precio', organiser: 'Organiza' },
  hasEnded: 'Esta actividad ya ha terminado.',
  openActivity: 'Abrir en Cercavila',
  getApp: 'Descarga la app:',
  originalPage: 'Página original',
  source: 'Fuente',
  missingActivity: {
    title: 'Esta actividad no está disponible',
    message: 'Puede que se haya cancelado. Hay mucho más que hacer cerca de ti.',
    openApp: 'Abrir Cercavila',
  },
  operator: 'Responsable de Cercavila',
  contact: 'Contacto',
  legalPages: {
    terms: {
      title: 'Condiciones de uso',
      sections: [
        {
          heading: 'El servicio',
          blocks: [
            'Cercavila es una agenda gratuita de actividades de Cataluña. Al usarla o crear una cuenta, aceptas estas condiciones. Hay que tener 14 años o más para tener una cuenta.',
            'Las actividades proceden de sus organizadores y de agendas públicas. No las organizamos ni vendemos entradas, y los detalles pueden cambiar: confírmalos con el organizador antes de ir.',
          ],
        },
        {
          heading: 'Lo que publicas',
          blocks: [
            'Conservas los derechos de tus textos y fotos, y nos permites guardarlos, adaptarlos y mostrarlos gratuitamente, en la app y en las páginas compartidas, hasta que los elimines. Confirmas que puedes usarlos y que las personas que aparecen están de acuerdo.',
          ],
        },
        {
          heading: 'Lo que no se permite',
          blocks: [
            'No toleramos contenidos inaceptables ni conductas abusivas. No publiques:',
            [
              'actividades falsas o engañosas, spam o publicidad ajena;',
              'nada ilegal, de odio, acosador, violento o sexualmente explícito;',
              'obras o datos personales de otras personas sin su permiso;',
              'nada en nombre de una entidad a la que no representas.',
            ],
          ],
        },
        {
          heading: 'Denuncias y moderación',
          blocks: [
            'Desde cualquier actividad de la app puedes denunciarla u ocultar a su organizador. Leemos las denuncias, y podemos retirar una actividad o suspender a un organizador que incumpla estas condiciones. Escríbenos para denunciar algo sin cuenta o para recurrir una decisión.',
          ],
        },
        {
          heading: 'Cambios y legislación',
          blocks: [
            'Puedes eliminar tu cuenta cuando quieras. Las condiciones vigentes están siempre en esta página. Se rigen por la legislación vigente en Cataluña y no limitan tus derechos como persona consumidora.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Política de privacidad',
      sections: [
        {
          heading: 'En resumen',
          blocks: [
            'Puedes buscar sin tener cuenta. Cercavila no tiene publicidad ni analítica, y no vendemos tus datos. La entidad indicada arriba es la responsable del tratamiento.',
          ],
        },
        {
          heading: 'Cuando buscas',
          blocks: [
            'La app envía los filtros, los organizadores que has ocultado y el centro de la búsqueda, que es tu posición si lo permites. Los usamos para responder y no los guardamos. Los servidores registran la dirección IP, la hora y la dirección de cada petición durante 30 días, por nuestro interés legítimo en mantener el servicio seguro.',
          ],
        },
        {
          heading: 'Qué guardamos si tienes una cuenta',
          blocks: [
            'Para prestarte el servicio que pides, hasta que elimines la cuenta:',
            [
              'el correo electrónico, el nombre, el idioma, el método de inicio de sesión y las fechas de alta y del último acceso (de la contraseña solo se guarda un resumen criptográfico);',
              'si usas Google o Apple, el identificador y el perfil básico que nos envían;',
              'tus favoritos;',
              'las sugerencias y denuncias que envías, que podemos asociar a tu correo electrónico;',
              'si eres organizador, el perfil, las actividades, las traducciones y las fotos.',
            ],
          ],
        },
        {
          heading: 'Qué es público',
          blocks: [
            'Tu nombre de organizador y las actividades que publicas, con sus fotos. Quien tenga el enlace de una foto puede abrirla, aunque no la hayas publicado. De las fotos eliminamos la ubicación y los datos de la cámara. Tu correo electrónico y tus favoritos nunca se muestran a nadie más.',
          ],
        },
        {
          heading: 'Qué se queda en el teléfono',
          blocks: [
            'La sesión, el idioma, la última búsqueda y sus resultados, los favoritos, los organizadores ocultos y el trabajo sin guardar. Al cerrar sesión se borra lo que pertenece a tu cuenta. La app solo usa la cámara, las fotos y el calendario cuando se lo pides.',
          ],
        },
        {
          heading: 'Quién trata los datos',
          blocks: [
            'Google nos proporciona el alojamiento, la base de datos y el inicio de sesión (Firebase). La base de datos y los servidores están en la Unión Europea. Los datos de inicio de sesión se tratan en Estados Unidos, conforme a las condiciones de tratamiento de Google y las cláusulas contractuales tipo. El mapa lo dibuja el componente de mapas del teléfono, de Google o de Apple, que pueden recibir datos técnicos según sus políticas.',
          ],
        },
        {
          heading: 'Tus derechos',
          blocks: [
            'Puedes modificar tus datos y eliminar la cuenta desde la app. Escríbenos para acceder a tus datos, rectificarlos, exportarlos o suprimirlos, o para limitar su uso u oponerte a él. También puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).',
          ],
        },
      ],
    },
    'delete-account': {
      title: 'Eliminar la cuenta',
      sections: [
        {
          heading: 'Desde la app',
          blocks: [
            'Abre la pestaña Cuenta, toca «Eliminar la cuenta», escribe DELETE y confirma. Tiene efecto inmediato y no se puede deshacer.',
          ],
        },
        {
          heading: 'Sin la app',
          blocks: [
            'Escribe al contacto de arriba desde el correo electrónico de la cuenta. La eliminaremos en un máximo de 30 días.',
          ],
        },
        {
          heading: 'Qué se elimina',
          blocks: [
            [
              'el acceso, el correo electrónico y el nombre;',
              'los favoritos, las sugerencias y las denuncias;',
              'el perfil de organizador, las actividades, las traducciones y las fotos.',
            ],
          ],
        },
        {
          heading: 'Qué se conserva',
          blocks: [
            'Las copias de seguridad y los registros del servidor caducan en un máximo de 30 días. Si hemos retirado alguna actividad tuya, conservamos su identificador, pero no su contenido.',
          ],
        },
      ],
    },
  },
};
