const composeMail = (subject, paragraphs) => ({ subject, text: paragraphs.join('\n\n') });

/** The mail for each code purpose and language. */
export const CODE_MAILS = {
  invite: {
    en: ({ code, link, serverUrl, facilityName }) =>
      composeMail('Your invitation to Wardlark', [
        facilityName
          ? `${facilityName} has invited you to Wardlark.`
          : 'You are invited to set up your facility in Wardlark.',
        `Open this link on your phone:\n${link}`,
        `Or choose "I have an invitation" in the app and enter:\nServer address: ${serverUrl}\nCode: ${code}`,
        'The invitation works once, within 7 days.',
      ]),
    es: ({ code, link, serverUrl, facilityName }) =>
      composeMail('Tu invitación a Wardlark', [
        facilityName
          ? `${facilityName} te ha invitado a Wardlark.`
          : 'Te invitamos a configurar tu centro en Wardlark.',
        `Abre este enlace en tu teléfono:\n${link}`,
        `O elige «Tengo una invitación» en la aplicación e introduce:\nDirección del servidor: ${serverUrl}\nCódigo: ${code}`,
        'La invitación sirve una sola vez, durante 7 días.',
      ]),
  },
  reset: {
    en: ({ code, link }) =>
      composeMail('Reset your Wardlark password', [
        `To choose a new password, open this link on your phone:\n${link}`,
        `Or enter this code in the app: ${code}`,
        'It works once, within an hour. If you did not ask for it, ignore this mail.',
      ]),
    es: ({ code, link }) =>
      composeMail('Restablece tu contraseña de Wardlark', [
        `Para elegir una contraseña nueva, abre este enlace en tu teléfono:\n${link}`,
        `O introduce este código en la aplicación: ${code}`,
        'Sirve una sola vez, durante una hora. Si no lo has pedido, ignora este correo.',
      ]),
  },
};
