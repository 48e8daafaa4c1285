import { authorize } from 'react-native-app-auth';

// AppAuth has no error code for cancellation. Android reports a fixed English
// message, and iOS a localized one that holds the error domain and number.
const CANCELLATION_PATTERN =
  /User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

export const sso = {
  async authorize({ authorizationUrl, tokenUrl }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId: 'homeroll-app',
        redirectUrl: 'org.homeroll.app:/sso',
        serviceConfiguration: {
          authorizationEndpoint: authorizationUrl,
          tokenEndpoint: tokenUrl,
        },
        scopes: [],
        useNonce: false,
        // The library's own exchange allows a private http address only by
        // disabling certificate validation.
        skipCodeExchange: true,
      });
      return { code: authorizationCode, codeVerifier };
    } catch (error) {
      if (CANCELLATION_PATTERN.test(error.message)) {
        return null;
      }
      throw error;
    }
  },
};
