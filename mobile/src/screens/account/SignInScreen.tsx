import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@swardline/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { KeyboardAwareScrollView } from '../../components/KeyboardAwareScrollView';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { usePorts } from '../../device/PortsContext';
import { useAuth } from '../../store';
import { colors, gradients, spacing } from '../../theme';

export function SignInScreen() {
  const { opener } = usePorts();
  const { signIn, expiredUser, forgotPasswordUrl } = useAuth();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
    resolver: zodResolver(loginRequestSchema),
  });

  const submitForm = handleSubmit((credentials) => runAction(() => signIn(credentials)));

  return (
    <LinearGradient colors={gradients.signIn} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <KeyboardAwareScrollView contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <BrandMark size={80} />
              <AppText role="heading" variant="title">
                Swardline
              </AppText>
              <AppText color={colors.textMuted} isCentered>
                Trees, areas and water, in the field
              </AppText>
            </View>
            <Card style={styles.form}>
              {expiredUser && !errorMessage && (
                <Notice
                  tone="warning"
                  message="Please sign in again. Your work is still on this phone."
                />
              )}
              <FormTextField
                control={control}
                name="email"
                label="Email"
                inputMode="email"
                autoComplete="username"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
              />
              <FormTextField
                control={control}
                name="password"
                label="Password"
                secureTextEntry={!isPasswordVisible}
                autoComplete="current-password"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={() => submitForm()}
                trailing={
                  <IconButton
                    icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isPasswordVisible ? 'Hide password' : 'Show password'}
                    onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                  />
                }
              />
              {errorMessage && <Notice tone="danger" message={errorMessage} />}
              <Button label="Sign in" isBusy={isBusy} onPress={submitForm} />
              <Button
                variant="text"
                label="Forgot your password?"
                onPress={() => opener.openUrl(forgotPasswordUrl)}
              />
            </Card>
          </KeyboardAwareScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.sm },
  form: { padding: spacing.lg, paddingBottom: spacing.sm },
});
