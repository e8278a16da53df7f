export default {
  locale: 'en-GB',
  languageName: 'English',
  free: 'Free',
  unknownPrice: 'Check the price',
  factLabels: { schedule: 'When', address: 'Where', price: 'Price', organiser: 'Organiser' },
  hasEnded: 'This activity has ended.',
  openActivity: 'Open in Cercavila',
  getApp: 'Get the app:',
  originalPage: 'Original page',
  source: 'Source',
  missingActivity: {
    title: 'This activity isn’t available',
    message: 'It may have been called off. There is plenty more to do near you.',
    openApp: 'Open Cercavila',
  },
  operator: 'Cercavila is run by',
  contact: 'Contact',
  legalPages: {
    terms: {
      title: 'Terms of use',
      sections: [
        {
          heading: 'The service',
          blocks: [
            'Cercavila is a free agenda of activities in Catalonia. By using it or creating an account you accept these terms. You must be 14 or older to have an account.',
            'Activities come from their organisers and from public agendas. We do not run them or sell tickets, and details can change, so check with the organiser before you go.',
          ],
        },
        {
          heading: 'What you publish',
          blocks: [
            'You keep the rights to your texts and photos, and you let us store, adapt and show them free of charge, in the app and on shared pages, until you delete them. You confirm that you may use them and that the people pictured agree.',
          ],
        },
        {
          heading: 'What is not allowed',
          blocks: [
            'We do not tolerate objectionable content or abusive behaviour. Do not publish:',
            [
              'false or misleading activities, spam or unrelated advertising;',
              'anything illegal, hateful, harassing, violent or sexually explicit;',
              'other people’s work or personal details without their permission;',
              'anything in the name of an organisation that you do not represent.',
            ],
          ],
        },
        {
          heading: 'Reports and moderation',
          blocks: [
            'From any activity in the app you can report it or hide its organiser. We read reports, and may take an activity down or suspend an organiser who breaks these terms. Write to us to report something without an account, or to contest a decision.',
          ],
        },
        {
          heading: 'Changes and law',
          blocks: [
            'You can delete your account at any time. The current terms are always on this page. They are governed by the law in force in Catalonia, and do not limit your rights as a consumer.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Privacy policy',
      sections: [
        {
          heading: 'In short',
          blocks: [
            'You can search without an account. Cercavila has no advertising or analytics, and we do not sell your data. The operator named above is the data controller.',
          ],
        },
        {
          heading: 'When you search',
          blocks: [
            'The app sends your filters, the organisers you have hidden and the centre of your search, which is your position if you allow it. We use them to answer and do not store them. Our servers log each request’s IP address, time and address for 30 days, in our legitimate interest in keeping the service secure.',
          ],
        },
        {
          heading: 'What we store with an account',
          blocks: [
            'To provide the service that you ask for, until you delete your account:',
            [
              'your e-mail address, display name, language, sign-in method and the dates of sign-up and last sign-in (passwords are stored only as a hash);',
              'if you use Google or Apple, the identifier and basic profile that they send;',
              'your favourites;',
              'the suggestions and reports that you send, which we can link to your e-mail address;',
              'if you are an organiser, your profile, activities, translations and photos.',
            ],
          ],
        },
        {
          heading: 'What is public',
          blocks: [
            'Your organiser name and your published activities, with their photos. Anyone who has a photo’s link can open it, even before you publish. We remove location and camera data from photos. Your e-mail address and your favourites are never shown to others.',
          ],
        },
        {
          heading: 'What stays on your phone',
          blocks: [
            'Your session, language, last search and its results, favourites, hidden organisers and unsaved work. Signing out removes what belongs to your account. The app uses the camera, photos and calendar only when you ask it to.',
          ],
        },
        {
          heading: 'Who processes it',
          blocks: [
            'Google provides our hosting, database and sign-in (Firebase). The database and the servers are in the European Union. Sign-in data is processed in the United States, under Google’s data processing terms and standard contractual clauses. The map is drawn by your phone’s map component, from Google or Apple, which may receive technical data under their own policies.',
          ],
        },
        {
          heading: 'Your rights',
          blocks: [
            'You can change your details and delete your account in the app. Write to us to access, correct, export or erase your data, or to restrict or object to its use. You can also complain to the Spanish Data Protection Agency (aepd.es).',
          ],
        },
      ],
    },
    'delete-account': {
      title: 'Delete your account',
      sections: [
        {
          heading: 'In the app',
          blocks: [
            'Open the Account tab, tap Delete account, type DELETE and confirm. It takes effect at once and cannot be undone.',
          ],
        },
        {
          heading: 'Without the app',
          blocks: [
            'Write to the contact above from your account’s e-mail address. We will delete the account within 30 days.',
          ],
        },
        {
          heading: 'What is deleted',
          blocks: [
            [
              'your sign-in, e-mail address and display name;',
              'your favourites, suggestions and reports;',
              'your organiser profile, activities, translations and photos.',
            ],
          ],
        },
        {
          heading: 'What remains',
          blocks: [
            'Backups and server logs expire within 30 days. If we took down one of your activities, we keep its identifier and none of its content.',
          ],
        },
      ],
    },
  },
};
