/**
 * The texts of iOS's permission dialogs, by language and Info.plist key. The app never asks for
 * motion data, but expo-location links CoreMotion and the App Store refuses it without that key.
 */
export const PERMISSION_TEXTS = {
  ca: {
    NSLocationWhenInUseUsageDescription:
      'Cercavila fa servir la teva ubicació per mostrar-te les activitats que tens a prop.',
    NSPhotoLibraryUsageDescription:
      'Cercavila accedeix a les teves fotos perquè en triïs una per a la teva activitat.',
    NSCameraUsageDescription:
      'Cercavila fa servir la càmera perquè facis una foto per a la teva activitat.',
    NSCalendarsUsageDescription:
      'Cercavila obre el calendari perquè hi afegeixis l’activitat que has triat.',
    NSMotionUsageDescription: 'Cercavila no llegeix les teves dades de moviment.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Cercavila usa tu ubicación para mostrarte las actividades que tienes cerca.',
    NSPhotoLibraryUsageDescription:
      'Cercavila accede a tus fotos para que elijas una para tu actividad.',
    NSCameraUsageDescription: 'Cercavila usa la cámara para que hagas una foto para tu actividad.',
    NSCalendarsUsageDescription:
      'Cercavila abre el calendario para que añadas la actividad que has elegido.',
    NSMotionUsageDescription: 'Cercavila no lee tus datos de movimiento.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Cercavila uses your location to show the activities near you.',
    NSPhotoLibraryUsageDescription:
      'Cercavila opens your photos so that you can choose one for your activity.',
    NSCameraUsageDescription:
      'Cercavila uses the camera so that you can take a photo for your activity.',
    NSCalendarsUsageDescription:
      'Cercavila opens your calendar so that you can add the activity you chose.',
    NSMotionUsageDescription: 'Cercavila does not read your motion data.',
  },
};
