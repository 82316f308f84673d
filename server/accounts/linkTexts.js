/** The link page's text in each language. `steps` quotes the app's own button labels. */
export const LINK_TEXTS = {
  en: {
    invite: {
      title: 'Join your team',
      intro: 'Your invitation continues in the Wardlark app.',
      steps: 'In the app, choose “I have an invitation” and enter:',
    },
    reset: {
      title: 'Choose a new password',
      intro: 'You choose it in the Wardlark app.',
      steps: 'In the app, choose “Forgotten password”, then “I already have a code”, and enter:',
    },
    openApp: 'Open Wardlark',
    fallbackTitle: 'If the app does not open',
    install: 'Install Wardlark on your phone. Your manager can tell you where to get it.',
    serverUrl: 'Server address',
    code: 'Code',
    incompleteLink: 'This link is incomplete. Use the code that is written in the mail.',
    incompleteTitle: 'What to do',
    codeInMail: 'The one in your mail',
  },
  es: {
    invite: {
      title: 'Únete a tu equipo',
      intro: 'Tu invitación continúa en la aplicación Wardlark.',
      steps: 'En la aplicación, elige «Tengo una invitación» e introduce:',
    },
    reset: {
      title: 'Elige una contraseña nueva',
      intro: 'La eliges en la aplicación Wardlark.',
      steps:
        'En la aplicación, elige «Contraseña olvidada», luego «Ya tengo un código», e introduce:',
    },
    openApp: 'Abrir Wardlark',
    fallbackTitle: 'Si la aplicación no se abre',
    install: 'Instala Wardlark en tu teléfono. Tu responsable puede decirte dónde conseguirla.',
    serverUrl: 'Dirección del servidor',
    code: 'Código',
    incompleteLink: 'Este enlace está incompleto. Usa el código que aparece en el correo.',
    incompleteTitle: 'Qué hacer',
    codeInMail: 'El de tu correo',
  },
};
