import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import Button from '../../controls/Button.js';
import { EMAIL_INPUT } from '../../controls/form/emailInput.js';
import TextField from '../../controls/form/TextField.js';
import IconButton from '../../controls/IconButton.js';
import Notice from '../../controls/Notice.js';
import Page from '../../controls/Page.js';
import Scroll from '../../controls/Scroll.js';
import Text from '../../controls/Text.js';
import Nameplate from './Nameplate.js';
import useSignIn from './useSignIn.js';

const SignInScreen = () => {
  const { form, busy, failure, isRefused, mailedTo, submit, mailPasswordLink } =
    useSignIn();
  const [showsPassword, setShowsPassword] = useState(false);

  const footer = (
    <>
      {failure && (
        <Notice message={failure}>
          {isRefused && (
            <Text kind="detail">Check the address and the password.</Text>
          )}
        </Notice>
      )}
      {mailedTo && (
        <Notice
          tone="info"
          message={`If ${mailedTo} has an account, a link to set a new password is on its way.`}
        />
      )}
      <Button kind="main" label="Sign in" busy={busy} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Page plate={<Nameplate />} footer={footer}>
        <Scroll>
          <TextField
            name="email"
            label="E-mail"
            {...EMAIL_INPUT}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <TextField
            name="password"
            label="Password"
            secureTextEntry={!showsPassword}
            autoCapitalize="none"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                label={showsPassword ? 'Hide password' : 'Show password'}
                icon={showsPassword ? 'eye-off' : 'eye'}
                onPress={() => setShowsPassword(!showsPassword)}
              />
            }
          />
          <Button label="Forgot password" onPress={mailPasswordLink} />
          <Text kind="detail" color="muted">
            No account yet? Ask your lead to invite you.
          </Text>
        </Scroll>
      </Page>
    </FormProvider>
  );
};

export default SignInScreen;
